{% extends "core/page.html" %}
{% set icon = "alert" %}
{% block title %}This link does not work{% endblock %}
{% block content %}
<p>Open the whole link from the end of the email, or reply to the email and ask the sender to stop.</p>
<p lang="hi">यह लिंक काम नहीं करता। ईमेल के अंत में दिया पूरा लिंक खोलें, या ईमेल का जवाब देकर संदेश बंद करने को कहें।</p>
{% endblock %}
