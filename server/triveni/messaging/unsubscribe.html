{% extends "core/page.html" %}
{% set icon = "check" if is_confirmation else "mail" %}
{% block title %}{{ texts.title }}{% endblock %}
{% block style %}
.address { margin-top: 16px; padding: 12px 14px; border: 1px solid var(--border); border-radius: 12px; background: var(--inset); color: var(--text); font-weight: 500; }
{% endblock %}
{% block content %}
<p>{{ texts.message }}</p>
<p class="address">{{ email }}</p>
<form method="post" action="{{ action_url }}">
  <button class="button{% if is_confirmation %} tinted{% endif %}">{{ texts.button }}</button>
</form>
{% endblock %}
