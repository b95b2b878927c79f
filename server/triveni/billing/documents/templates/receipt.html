{% extends "billing/documents/templates/base.html" %}
{% import "billing/documents/templates/parts.html" as parts %}

{% block content %}
  <section class="columns">
    {{ parts.render_party("Received from", invoice.buyer) }}
    <dl class="aside">
      {{ parts.render_value("Date", payment.date | date) }}
      {{ parts.render_value("Paid by", "UPI" if payment.mode == "upi" else payment.mode | capitalize) }}
      {{ parts.render_value("Reference", payment.ref) }}
      {{ parts.render_value("Invoice date", invoice.date | date) }}
    </dl>
  </section>

  <section class="columns summary panel">
    <div class="grow">
      <h3>Amount in words</h3>
      <p>{{ payment.amount | rupees_in_words }}</p>
    </div>
    <dl class="aside">
      {{ parts.render_total("Received", payment.amount) }}
      {{ parts.render_amount("TDS deducted", payment.tds_amount) }}
      {{ parts.render_amount("Invoice total", invoice.total) }}
      {{ parts.render_amount("Due at present", invoice.amount_due) }}
    </dl>
  </section>
  <section class="columns">{{ parts.render_signature(seller) }}</section>
{% endblock %}
