<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dev mailbox</title>
    <style>
      body {
        max-width: 640px;
        margin: 0 auto;
        padding: 16px;
        background: #f2f5f7;
        color: #1c2b33;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      details {
        margin-bottom: 12px;
        padding: 12px 16px;
        border-radius: 14px;
        background: white;
        overflow-wrap: anywhere;
      }
      iframe {
        width: 100%;
        height: 560px;
        margin-top: 12px;
        border: 0;
      }
      pre {
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <h1>Dev mailbox</h1>
    {% for message in messages %}
    <details>
      <summary>
        <strong>{{ message.code or message.subject }}</strong>
        for {{ message.recipient }}
      </summary>
      {% if message.link %}
      <p><a href="{{ message.link }}">Open the sign-in link</a></p>
      {% endif %} {% if message.html %}
      <iframe
        sandbox
        title="{{ message.subject }}"
        srcdoc="{{ message.html }}"
      ></iframe>
      {% else %}
      <pre>{{ message.text }}</pre>
      {% endif %}
    </details>
    {% else %}
    <p>No mail yet. Ask the app for a sign-in email, then reload this page.</p>
    {% endfor %}
  </body>
</html>
