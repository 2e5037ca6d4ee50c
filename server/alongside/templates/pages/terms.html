{% extends "pages/layout.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p class="lead">By signing in to Alongside you agree to these terms.</p>

<h2>Your account</h2>
<p>You must be at least 13, and old enough to agree to these terms where you live. A nickname is fine; pretending to be someone else is not. Keep your sign-in emails to yourself.</p>

<h2>What you share</h2>
<p>Your stories, photos, videos and notes stay yours. You allow us to store them, resize them and show them to the people you share them with. Share only what you have the right to share, and ask people before you name or show them.</p>
<p>We, the operator of this service, can read what is stored. The <a href="/privacy">privacy page</a> says who else sees what.</p>

<h2>What is not allowed</h2>
<p>We don&rsquo;t tolerate objectionable content or abusive behavior. That includes:</p>
<ul>
  <li>Threats, harassment and hatred.</li>
  <li>Sexual or graphically violent content, and anything that exploits or endangers a child.</li>
  <li>Scams, spam and anything unlawful.</li>
  <li>Passing on a team&rsquo;s stories, pictures or invite code without its owner&rsquo;s permission.</li>
  <li>Trying to enter a team or an account that you weren&rsquo;t invited to.</li>
</ul>

<h2>Reporting and blocking</h2>
<p>Choose <strong>Report</strong> on a story or a note to tell us about it. We review each report, and may remove content or close an account. A member can leave a team at any time, and a team&rsquo;s owner can remove any member.</p>

<h2>The service</h2>
<p>Alongside is provided as it is. It may be unavailable at times, and notifications may come late, so never rely on it in an emergency. As far as the law allows, we are not liable for losses that come from using it.</p>
<p>When these terms change, the new ones appear on this page. You can <a href="/delete-account">delete your account</a> whenever you like.</p>

<h2>Contact</h2>
<p>Write to {% include "pages/support_link.html" %}.</p>
{% endblock %}
