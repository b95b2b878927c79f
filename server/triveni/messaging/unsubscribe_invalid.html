{% extends "core/page.html" %}
{% block title %}This link does not work{% endblock %}
{% block content %}
<p>Open the whole link from the end of the email, or reply to the email and ask the sender to stop.</p>
{% endblock %}
