{% extends "core/page.html" %}
{% set icon = "check" %}
{% block title %}{{ texts.sent_title }}{% endblock %}
{% block content %}<p role="status">{{ texts.sent_message }}</p>{% endblock %}
