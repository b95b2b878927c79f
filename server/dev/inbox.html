<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Triveni dev inbox</title>
    <style>
      body { font: 15px system-ui; color: #0f172a; background: #f8fafc; max-width: 44rem; margin: 2rem auto; padding: 0 1rem; }
      article { background: #fff; border: 1px solid #e2e8f0; border-radius: 16px; padding: 14px; margin: 8px 0; }
      small { color: #5b6b82; }
      p { white-space: pre-wrap; margin: 6px 0 0; }
    </style>
  </head>
  <body>
    <h1>Dev inbox</h1>
    {% for message in messages %}
    <article>
      <small>{{ message.channel }} to {{ message.to }} · {{ message.sent_at.strftime("%d %b %H:%M:%S UTC") }}</small>
      {% if message.subject %}<p><strong>{{ message.subject }}</strong></p>{% endif %}
      <p>{{ message.body }}</p>
    </article>
    {% else %}
    <p>Nothing has been sent yet. Ask for a one-time code in the app, then reload.</p>
    {% endfor %}
  </body>
</html>
