<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %}</title>
    <style>
      body { margin: 0; font: 16px/1.45 system-ui, sans-serif; color: #0f172a; background: linear-gradient(#0b1e3d 140px, #f8fafc 0) no-repeat #f8fafc; }
      main { box-sizing: border-box; width: min(28rem, 100% - 32px); margin: 56px auto; padding: 24px; background: #fff; border: 1px solid #e2e8f0; border-radius: 24px; overflow-wrap: anywhere; }
      h1 { margin: 0 0 8px; font-size: 22px; }
      p { color: #5b6b82; }
      strong { color: #0f172a; }
      .button { display: block; box-sizing: border-box; width: 100%; padding: 14px; border: 0; border-radius: 14px; background: #2563eb; color: #fff; font: inherit; font-weight: 700; text-align: center; text-decoration: none; }
      {% block style %}{% endblock %}
    </style>
  </head>
  <body>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
