{% extends "pages/layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p class="lead">You can delete your Alongside account at any time. It can&rsquo;t be undone.</p>
<section class="card">
  <h2>In the app</h2>
  <ol class="steps" role="list">
    <li><strong>Open Settings</strong> If you have no team yet, tap &ldquo;Account&rdquo;.</li>
    <li><strong>Tap &ldquo;Delete account&rdquo;</strong> The app lists what will go.</li>
    <li><strong>Confirm</strong> You are signed out on every device.</li>
  </ol>
</section>
<section class="card">
  <h2>Without the app</h2>
  <p>Write to {% include "pages/support_link.html" %} from the address you sign in with. We reply to check that it is you, and delete the account within 30 days.</p>
  <a class="button" href="mailto:{{ support_email }}?subject=Delete%20my%20account">Ask us by email</a>
</section>

<h2>What happens</h2>
<ul>
  <li><strong>At once:</strong> your email address and the notes you wrote are erased, and you leave every team. A team that you own closes.</li>
  <li><strong>Within a day:</strong> your name, photo, memberships and reminders are erased. So are your own team&rsquo;s name, stories, photos and videos, and the notes it received.</li>
  <li><strong>What stays:</strong> the times that you responded to other people&rsquo;s stories, without your name or note. Backups keep a copy of erased information until they are replaced.</li>
</ul>
<p>Until it is erased, we, the operator of this service, can read what is stored.</p>
{% endblock %}
