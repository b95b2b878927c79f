{% extends "core/page.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}<p role="status" lang="{{ language }}">{{ message }}</p>{% endblock %}
