{% extends "pages/layout.html" %}
{% block title %}You&rsquo;re invited{% endblock %}
{% block scripts %}<script type="module" src="/static/join.js"></script>{% endblock %}
{% block content %}
<p class="lead">Join a private team in the Alongside app.</p>
<section class="card" data-state="code" hidden>
  <h2 class="overline">Your invite code</h2>
  <p class="invite-code" translate="no"><span id="first-group"></span> <span id="second-group"></span></p>
  <a class="button" id="open-app">Open Alongside</a>
</section>
<section class="card" data-state="no-code">
  <h2>Have your code ready</h2>
  <p>It has 8 letters and numbers, and is on the card or in the message you were given. If you can&rsquo;t find it, ask the person who invited you.</p>
</section>

<h2>New to Alongside?</h2>
<ol class="steps" role="list">
  <li>
    <strong>Install the app on your phone</strong>
    {% include "pages/store_links.html" %}
  </li>
  <li>
    <strong>Open it and sign in</strong>
    Your email address is enough. There is no password to remember.
  </li>
  <li>
    <strong>Enter your code</strong>
    <span data-state="code" hidden>Come back to this page on your phone and tap &ldquo;Open Alongside&rdquo;. Or choose &ldquo;I have an invite&rdquo; in the app, then scan again or type this code.</span>
    <span data-state="no-code">Choose &ldquo;I have an invite&rdquo;, then scan the QR code or type your code.</span>
  </li>
</ol>
{% endblock %}
