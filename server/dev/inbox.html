<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Triveni dev inbox</title>
    <style>
      body { font: 15px system-ui; color: #0f172a; background: #f8fafc; max-width: 44rem; margin: 2rem auto; padding: 0 1rem; }
      article { background: #fff; border: 1px solid #e2e8f0; border-radius: 16px; padding: 14px; margin: 8px 0; }
      form { display: grid; gap: 8px; }
      input, select, button { font: inherit; padding: 8px; }
      small { color: #5b6b82; }
      p { white-space: pre-wrap; margin: 6px 0 0; }
    </style>
  </head>
  <body>
    <h1>Dev inbox</h1>
    <article>
      <form id="inbound">
        <strong>Simulate an incoming message</strong>
        <select name="companyId" aria-label="Company">
          {% for company in companies %}<option value="{{ company.id }}">{{ company.name }}</option>{% endfor %}
        </select>
        <select name="channel" aria-label="Channel"><option>chat</option><option>sms</option><option>email</option></select>
        <input name="from" required placeholder="Phone or email" aria-label="Phone or email" />
        <input name="senderName" placeholder="Name (optional)" aria-label="Name" />
        <input name="body" required placeholder="Message, STOP or START" aria-label="Message" />
        <button>Receive</button>
        <output></output>
        <small>An unknown sender becomes a lead. To simulate a failure, send a message from the app that contains #fail.</small>
      </form>
    </article>
    <article>
      <form id="leads">
        <strong>Simulate an incoming lead</strong>
        <select name="companyId" aria-label="Company">
          {% for company in companies %}<option value="{{ company.id }}">{{ company.name }}</option>{% endfor %}
        </select>
        <input name="name" placeholder="Name" aria-label="Name" />
        <input name="phone" required placeholder="Phone" aria-label="Phone" />
        <input name="note" placeholder="Enquiry (optional)" aria-label="Enquiry" />
        <button>Receive</button>
        <output></output>
        <small>It arrives through the company's webhook source. An invalid phone makes a failed delivery.</small>
      </form>
    </article>
    <script>
      for (const form of document.forms) {
        form.onsubmit = async (event) => {
          event.preventDefault();
          const callbackFields = form.id === 'inbound' ? { type: 'inbound', providerId: crypto.randomUUID() } : {};
          const body = JSON.stringify({ ...callbackFields, ...Object.fromEntries(new FormData(form)) });
          const response = await fetch(form.id, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
          form.querySelector('output').textContent = response.ok ? 'Received.' : (await response.json()).message;
        };
      }
    </script>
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
