{#- The banner names `business_name`, or else Triveni. A page may set `icon` to `mail`, `check` or `alert`. -#}
<!doctype html>
<html lang="{{ language | default('en') }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0b1e3d" />
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %}{% if business_name is defined %} · {{ business_name }}{% endif %}</title>
    <style>
      :root { color-scheme: light dark; --page: #f8fafc; --card: #fff; --inset: #f8fafc; --border: #e2e8f0; --text: #0f172a; --muted: #5b6b82; --info: #1d4ed8; --info-tint: #eff6ff; --success: #047857; --success-tint: #ecfdf5; --warning: #b45309; --warning-tint: #fffbeb; --danger: #b91c1c; --danger-tint: #fef2f2; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #121212; --card: #181818; --inset: #212121; --border: #2e2e2e; --text: #fff; --muted: #a0a0a0; --info: #60a5fa; --info-tint: #1a2740; --success: #34d399; --success-tint: #152e26; --warning: #fbbf24; --warning-tint: #352b16; --danger: #f87171; --danger-tint: #371f1f; }
      }
      * { box-sizing: border-box; }
      body { margin: 0; font: 16px/1.45 system-ui, sans-serif; color: var(--text); background: var(--page); overflow-wrap: anywhere; }
      header { padding: 28px 16px 68px; color: #fff; background: radial-gradient(circle at calc(100% - 50px) 10px, #3b82f624 110px, transparent 111px) #0b1e3d; }
      header div { display: flex; gap: 12px; align-items: center; max-width: 28rem; margin: auto; font-size: 18px; font-weight: 700; line-height: 1.3; }
      main { width: min(28rem, 100% - 32px); margin: -44px auto 32px; padding: 24px; background: var(--card); border: 1px solid var(--border); border-radius: 24px; }
      h1 { margin: 0; font-size: 22px; line-height: 1.3; }
      p { margin: 8px 0 0; color: var(--muted); }
      strong { color: var(--text); }
      svg { flex: none; fill: none; stroke-linecap: round; stroke-linejoin: round; }
      .avatar { padding: 10px; border-radius: 14px; background: #ffffff1f; stroke: currentColor; stroke-width: 1.8; }
      .icon { display: block; margin-bottom: 16px; padding: 14px; border-radius: 16px; stroke: currentColor; stroke-width: 2; }
      .mail { color: var(--info); background: var(--info-tint); }
      .check { color: var(--success); background: var(--success-tint); }
      .alert { color: var(--warning); background: var(--warning-tint); }
      .button { display: block; width: 100%; margin-top: 20px; padding: 14px; border: 0; border-radius: 14px; background: #2563eb; color: #fff; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
      .button.tinted { background: var(--info-tint); color: var(--info); }
      .button:active { opacity: 0.8; }
      .button + p { margin-top: 20px; }
      {% block style %}{% endblock %}
    </style>
  </head>
  <body>
    <header>
      <div>
        {% if business_name is defined %}
        <svg class="avatar" aria-hidden="true" width="44" height="44" viewBox="0 0 24 24">
          <path d="M3 9l2-5h14l2 5a3 3 0 0 1-6 0a3 3 0 0 1-6 0a3 3 0 0 1-6 0M5 12v8h14v-8M10 20v-4h4v4" />
        </svg>
        {{ business_name }}
        {% else %}
        <svg aria-hidden="true" width="44" height="44" viewBox="0 0 100 100" stroke-width="10">
          <rect width="100" height="100" rx="28" fill="#fff" />
          <path d="M22 29C22 52 46 48 49 68" stroke="#14b8a6" />
          <path d="M78 29C78 52 54 48 51 68" stroke="#f59e0b" />
          <path d="M50 22V78" stroke="#2563eb" />
        </svg>
        Triveni
        {% endif %}
      </div>
    </header>
    <main>
      {% if icon is defined %}
      {% set icon_paths = {
        "mail": "M3 5h18v14H3zM3 7l9 6 9-6",
        "check": "M4 13l5 5L20 7",
        "alert": "M12 3L2 20h20zM12 10v4M12 17v.1",
      } %}
      <svg class="icon {{ icon }}" aria-hidden="true" width="56" height="56" viewBox="0 0 24 24"><path d="{{ icon_paths[icon] }}" /></svg>
      {% endif %}
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
