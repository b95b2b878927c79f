{% extends "core/page.html" %}
{% block title %}{% if company_name %}Join {{ company_name }} on Triveni{% else %}This invitation is no longer valid{% endif %}{% endblock %}
{% block content %}
{% if company_name %}
<p>Open this page on the phone that has the Triveni app.<br /><span lang="hi">यह पेज उस फ़ोन पर खोलें जिसमें त्रिवेणी ऐप है।</span></p>
<a class="button" href="triveni://join?code={{ code | urlencode }}">Open Triveni</a>
<p>Or choose “Join a team” in the app and enter <strong>{{ code }}</strong>.</p>
{% else %}
<p>Ask your admin for a new one.<br /><span lang="hi">यह न्योता अब मान्य नहीं है। एडमिन से नया न्योता माँगें।</span></p>
{% endif %}
{% endblock %}
