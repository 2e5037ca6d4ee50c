<a href="mailto:{{ support_email }}">{{ support_email }}</a>
