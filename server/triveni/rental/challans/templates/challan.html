{% extends "billing/documents/templates/base.html" %}
{% import "billing/documents/templates/parts.html" as parts %}
{% import "rental/challans/templates/asset_parts.html" as asset_parts with context %}

{% block content %}
  <section class="columns">
    {{ parts.render_party("Consignee", customer) }}
    <dl class="aside">
      {{ parts.render_value("Date", challan.date | date) }}
      {{ parts.render_value("Place of supply", customer.state_code | state) }}
      {{ parts.render_value("Billing", challan.basis | capitalize) }}
      {% if challan.contract_end %}{{ parts.render_value("Contract ends", challan.contract_end | date) }}{% endif %}
      {{ parts.render_amount("Contract amount", challan.contract_amount) }}
      {% if challan.deposit %}{{ parts.render_amount("Security deposit", challan.deposit.amount) }}{% endif %}
      {{ parts.render_value("E-way bill", challan.eway_bill_no) }}
    </dl>
  </section>
  {{ parts.render_paragraph("Deliver to", challan.delivery_address) }}
  {{ asset_parts.render_delivered_lines(challan.delivered_lines) }}
  {% if challan.contract_end %}
    <section><p class="muted">The monthly rent applies to equipment that is kept after the contract ends.</p></section>
  {% endif %}
  {{ parts.render_paragraph("Terms", challan.terms) }}
  {{ asset_parts.render_signatures() }}
{% endblock %}
