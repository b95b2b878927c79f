{% extends "core/page.html" %}
{% block title %}{{ texts.title }}{% endblock %}
{% block content %}
<p><strong>{{ subscriber.company.name }}</strong><br />{{ subscriber.email }}</p>
<form method="post" action="{{ action_url }}" lang="{{ subscriber.company.message_language }}">
  <p>{{ texts.message }}</p>
  <button class="button">{{ texts.button }}</button>
</form>
{% endblock %}
