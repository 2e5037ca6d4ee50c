{% extends "pages/layout.html" %}
{% block title %}Finish signing in{% endblock %}
{% block scripts %}<script type="module" src="/static/sign-in.js"></script>{% endblock %}
{% block content %}
<p class="lead">The last step is in the app on your phone.</p>
<p class="notice" id="no-token">This link can&rsquo;t open the app. Use the number in your email instead.</p>
<div class="sign-in-options">
  <section class="card" id="token" hidden>
    <h2>On your phone?</h2>
    <p>Tap the button and you&rsquo;re in.</p>
    <a class="button" id="open-app">Open Alongside</a>
  </section>
  <section class="card">
    <h2>On a computer or another device?</h2>
    <img class="illustration" src="/static/art/illustration-mail.svg" alt="" width="80" height="80">
    <p>Go back to the email and find the <strong>6-digit number</strong>. Then pick up your phone, open Alongside and type the number there.</p>
  </section>
</div>
<p>Only the newest email works, once, for 15&nbsp;minutes. You can ask for another in the app.</p>
{% endblock %}
