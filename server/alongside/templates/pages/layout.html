{# Anyone can open these pages, so their wording does not reveal what the teams are for. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#0B5A73">
  <title>{% block title %}{% endblock %} &middot; Alongside</title>
  <link rel="icon" href="/static/art/app-icon.svg" type="image/svg+xml">
  <link rel="stylesheet" href="/static/theme.css">
  <link rel="stylesheet" href="/static/layout.css">
  <link rel="stylesheet" href="/static/components.css">
  {% block scripts %}{% endblock %}
</head>
<body>
  <header><a href="/">Alongside</a></header>
  <div class="content">
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      <a href="/delete-account">Delete account</a>
      <a href="mailto:{{ support_email }}">Help</a>
    </footer>
  </div>
</body>
</html>
