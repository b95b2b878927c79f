{% extends "core/page.html" %}
{% set icon = "alert" %}
{% block title %}This form is closed{% endblock %}
{% block content %}
<p>Please ask the business for a new link.</p>
<p lang="hi">यह फ़ॉर्म बंद है। कृपया नया लिंक माँगें।</p>
{% endblock %}
