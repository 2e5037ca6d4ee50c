{% if app_store_url or play_store_url %}
Choose the kind of phone you have.
<div class="button-row">
  {% if app_store_url %}
  <a class="button outlined" href="{{ app_store_url }}">Get for iPhone</a>
  {% endif %}
  {% if play_store_url %}
  <a class="button outlined" href="{{ play_store_url }}">Get for Android</a>
  {% endif %}
</div>
{% else %}
Ask the person who invited you where to get it.
{% endif %}
