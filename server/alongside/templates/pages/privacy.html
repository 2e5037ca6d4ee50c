{% extends "pages/layout.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<p class="lead">Teams are private. We show no ads, use no analytics and never sell your information.</p>
<p class="notice"><strong>We, the operator of this service, can read what is stored.</strong> It is encrypted on its way to our server, but not end to end. Leave out any name, place or face that could put someone at risk.</p>

<h2>What we store</h2>
<ul>
  <li><strong>Your account:</strong> your email address, the name you choose, your photo if you add one, and an identifier from Apple or Google if you sign in with them.</li>
  <li><strong>Your teams:</strong> the ones you start or join, and when.</li>
  <li><strong>What you share:</strong> stories, photos, videos, notes and reports, and when you respond to a story.</li>
  <li><strong>Your reminders:</strong> the dates, time and time zone.</li>
  <li><strong>Your devices:</strong> when each signed in and was last used, whether it runs iOS or Android, and a random identifier for notifications.</li>
</ul>
<p>We use these only to run Alongside. We don&rsquo;t ask for your location or contacts, and we remove location details from photos and videos.</p>

<h2>Who sees what</h2>
<ul>
  <li><strong>Anyone with a team&rsquo;s invite code</strong> sees the team&rsquo;s name and its owner&rsquo;s name. They can join, unless the owner approves each person.</li>
  <li><strong>Members</strong> see the owner&rsquo;s photo and published stories. They don&rsquo;t see each other, or each other&rsquo;s notes.</li>
  <li><strong>A team&rsquo;s owner</strong> sees your name and photo, when you joined, when you responded, and your notes. They don&rsquo;t see your email address or reminders.</li>
</ul>

<h2>Other companies</h2>
<p>Our hosting and email providers handle information for us. Apple or Google knows that you use Alongside if you sign in with them. If the app crashes, Google&rsquo;s Firebase Crashlytics receives a technical report with your phone&rsquo;s model and an installation identifier, but no names, stories or notes.</p>
<p>The law may require us to hand over what we store. These pages set no cookies and load nothing from other sites.</p>

<h2>How long we keep it</h2>
<p>We keep your information until you <a href="/delete-account">delete your account</a>. If you ask for a sign-in email and never sign in, we erase your address within two days.</p>

<h2>Your choices</h2>
<p>In the app&rsquo;s Settings you can change your name and photo, leave a team, sign out your other devices and delete your account. For a copy of your information, or with any question, write to {% include "pages/support_link.html" %}.</p>
{% endblock %}
