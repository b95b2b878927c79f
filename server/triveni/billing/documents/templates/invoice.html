{% extends "billing/documents/templates/base.html" %}
{% import "billing/documents/templates/parts.html" as parts %}
{% set is_quote = invoice.kind == "quote" %}
{% set is_tax_invoice = seller.gstin and not is_quote and not invoice.is_opening %}

{% block copy_label %}
  {% if is_tax_invoice and invoice.number %}<p class="muted">Original for recipient</p>{% endif %}
{% endblock %}

{% block content %}
  {% set has_discounts = invoice.lines | selectattr("discount") | list %}
  {% if upi_uri %}<a class="pay-button" href="{{ upi_uri }}">Pay by UPI · ₹{{ invoice.amount_due | amount }}</a>{% endif %}

  <section class="columns">
    {{ parts.render_party("Quotation for" if is_quote else "Bill to", buyer) }}
    <dl class="aside">
      {{ parts.render_value("Date", invoice.date | date) }}
      {{ parts.render_value("Valid until" if is_quote else "Due date", invoice.due_date | date) }}
      {{ parts.render_value("Place of supply", invoice.place_of_supply | state) }}
      {{ parts.render_value("Reverse charge", is_tax_invoice and "No") }}
    </dl>
  </section>

  <table class="lines">
    <thead>
      <tr>
        <th>#</th>
        <th>Description</th>
        <th>HSN/SAC</th>
        <th class="number">Qty</th>
        <th class="money">Rate</th>
        {% if has_discounts %}<th class="money">Discount</th>{% endif %}
        <th class="number">GST</th>
        <th class="money">Amount&nbsp;(₹)</th>
      </tr>
    </thead>
    {% for line in invoice.lines %}
      <tr>
        <td class="index muted">{{ loop.index }}</td>
        <td class="text multiline">{{ line.desc }}</td>
        <td data-label="HSN/SAC">{{ line.hsn_sac or "" }}</td>
        <td class="number" data-label="Qty">
          {{ line.qty | quantity }} {{ line.unit or ("nos" if line.hsn_sac and not is_service_code(line.hsn_sac) else "") }}
        </td>
        <td class="money" data-label="Rate">{{ line.rate | amount }}</td>
        {% if has_discounts %}
          <td class="money" data-label="Discount">{{ line.discount | amount if line.discount else "" }}</td>
        {% endif %}
        <td class="number" data-label="GST">{{ line.gst_pct | quantity }}%</td>
        <td class="money">{{ line.amount | amount }}</td>
      </tr>
    {% endfor %}
  </table>

  {# One section, so that the signature is never alone on a page. #}
  <section>
    {% call parts.render_totals(invoice, tax_groups, seller, invoice.place_of_supply) %}
      {{ parts.render_amount("Received", -invoice.paid) }}
      {{ parts.render_amount("Credit notes", -invoice.credited) }}
      {% if invoice.paid or invoice.credited %}{{ parts.render_total("Amount due", invoice.amount_due) }}{% endif %}
    {% endcall %}

    {{ parts.render_paragraph("Notes", invoice.notes) }}
    {{ parts.render_paragraph("Terms", invoice.terms) }}

    <section class="columns">
      {% if (company.bank_account_no or company.upi_id) and invoice.status != "cancelled" %}
        <div class="grow panel payment">
          <div class="grow">
            <h3>Payment details</h3>
            <dl>
              {{ parts.render_value("Bank", company.bank_name) }}
              {{ parts.render_value("Account", company.bank_account_no) }}
              {{ parts.render_value("IFSC", company.bank_ifsc) }}
              {{ parts.render_value("UPI", company.upi_id) }}
              {{ parts.render_amount("Scan to pay", upi_uri and invoice.amount_due) }}
            </dl>
          </div>
          {% if upi_uri %}<img class="qr-code" src="{{ upi_uri | qr_code }}" alt="UPI QR code" />{% endif %}
        </div>
      {% endif %}
      {{ parts.render_signature(seller) }}
    </section>
  </section>
{% endblock %}
