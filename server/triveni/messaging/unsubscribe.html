{% extends "core/page.html" %}
{% set icon = "check" if is_confirmation else "mail" %}
{% block title %}{{ texts.title }}{% endblock %}
{% block style %}
.address { margin-top: 16px; padding-top: 16px; border-top: 1px solid var(--border); }
{% endblock %}
{% block content %}
<p>{{ texts.message }}</p>
<p class="address"><strong>{{ email }}</strong></p>
<form method="post" action="{{ action_url }}">
  <button class="button{% if is_confirmation %} tinted{% endif %}">{{ texts.button }}</button>
</form>
{% endblock %}
