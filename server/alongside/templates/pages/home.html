{% extends "pages/layout.html" %}
{% block title %}Stay close, from anywhere{% endblock %}
{% block content %}
<p class="lead">Short stories from someone you care about, shared with a private team. By invitation only.</p>
<section class="card">
  <h2>Were you invited?</h2>
  <p>Have your 8-character code ready. Joining takes three short steps.</p>
  <a class="button" href="/join">How to join</a>
</section>
<section class="card">
  <h2>Get the app</h2>
  {% include "pages/store_links.html" %}
</section>
<p>Questions? Write to {% include "pages/support_link.html" %}.</p>
{% endblock %}
