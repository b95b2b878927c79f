<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="format-detection" content="telephone=no" />
    <title>{{ heading.title }} {{ heading.reference or "" }} · {{ seller.name }}</title>
    <style>{% include "billing/documents/templates/document.css" %}</style>
  </head>
  <body>
    <main>
      <header>
        {% if logo_uri %}<img class="logo" src="{{ logo_uri }}" alt="" />{% endif %}
        <div class="grow">
          <h2>{{ seller.name }}</h2>
          {% if seller.address %}<p class="muted multiline">{{ seller.address }}</p>{% endif %}
          <p class="muted">{{ [seller.state_code | state, company.phone, company.email] | select | join(" · ") }}</p>
          {% if seller.gstin %}<p>GSTIN <b>{{ seller.gstin }}</b></p>{% endif %}
        </div>
        <div class="heading">
          <h1>{{ heading.title }}</h1>
          {% if heading.reference %}<p class="strong">{{ heading.reference }}</p>{% endif %}
          {% block copy_label %}{% endblock %}
          {% if heading.stamp %}<p class="stamp {{ heading.stamp | lower }}">{{ heading.stamp }}</p>{% endif %}
        </div>
      </header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
