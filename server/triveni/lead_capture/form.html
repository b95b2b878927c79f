{% extends "core/page.html" %}
{% block title %}{{ texts.title }}{% endblock %}
{% block style %}
form { display: grid; gap: 16px; margin-top: 20px; }
label { display: block; margin-bottom: 6px; font-size: 14px; font-weight: 500; }
label span { color: var(--muted); font-weight: 400; }
form .button { margin: 0; }
.input { display: block; width: 100%; min-height: 50px; padding: 12px; border: 1px solid var(--border); border-radius: 12px; background: var(--inset); color: inherit; font: inherit; }
.input[aria-invalid] { border-color: var(--danger); background: var(--danger-tint); }
.error { margin: 6px 0 0; color: var(--danger); font-size: 14px; }
.intro { white-space: pre-line; }
.consent { display: flex; gap: 10px; align-items: center; min-height: 44px; margin: 0; font-weight: 400; }
.consent input { flex: none; width: 22px; height: 22px; margin: 0; accent-color: #2563eb; }
{% endblock %}
{% block content %}
<p class="intro">{{ intro or texts.intro }}</p>
<form method="post">
  {% if "form" in errors %}<p class="error" role="alert">{{ texts[errors["form"]] }}</p>{% endif %}
  {% for question in questions %}
  {% set answer = answers.get(question.name, "") %}
  {% set attributes %}
    class="input" id="{{ question.name }}" name="{{ question.name }}"
    {% if question.is_required %}required{% endif %}
    {% if question.name in errors %}aria-invalid="true" aria-describedby="{{ question.name }}-error"{% endif %}
  {% endset %}
  <div>
    <label for="{{ question.name }}">{{ question.label }}{% if not question.is_required %} <span>({{ texts.optional }})</span>{% endif %}</label>
    {% if question.input_type == "textarea" %}
    <textarea {{ attributes }} rows="3" maxlength="{{ question.max_length }}">{{ answer }}</textarea>
    {% elif question.input_type == "select" %}
    <select {{ attributes }}>
      <option value="">{{ texts.choose }}</option>
      {% for option in question.options %}<option value="{{ option }}" {% if option == answer %}selected{% endif %}>{{ option }}</option>{% endfor %}
    </select>
    {% else %}
    <input {{ attributes }} type="{{ question.input_type }}" value="{{ answer }}" maxlength="{{ question.max_length }}" {% if question.input_type == "number" %}step="any"{% endif %} />
    {% endif %}
    {% if question.name in errors %}<p class="error" id="{{ question.name }}-error" role="alert">{{ texts[errors[question.name]] }}</p>{% endif %}
  </div>
  {% endfor %}
  <input hidden name="{{ honeypot_name }}" autocomplete="off" />
  <label class="consent"><input type="checkbox" name="consent" {% if answers.get("consent") %}checked{% endif %} />{{ texts.consent }}</label>
  <button class="button">{{ texts.submit }}</button>
</form>
{% endblock %}
