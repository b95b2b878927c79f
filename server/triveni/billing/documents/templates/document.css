@page {
  size: A4;
  margin: 12mm 12mm 14mm;
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    font: 8pt sans-serif;
    color: #5b6b82;
  }
}
* {
  box-sizing: border-box;
}
html {
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body {
  margin: 0;
  color: #0f172a;
  font:
    12px/1.45 Roboto,
    -apple-system,
    'Noto Sans',
    'Noto Sans Devanagari',
    sans-serif;
  font-variant-numeric: tabular-nums;
}
h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}
h1 {
  color: #1d4ed8;
  font-size: 1.9em;
  line-height: 1.2;
}
h2 {
  color: #0b1e3d;
  font-size: 1.45em;
}
h3 {
  margin-bottom: 3px;
  color: #5b6b82;
  font-size: 0.85em;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h2,
p,
dd,
.text {
  overflow-wrap: anywhere;
}
header {
  display: flex;
  gap: 14px;
  align-items: flex-start;
  padding-bottom: 14px;
  border-bottom: 2px solid #0b1e3d;
}
section,
table {
  margin-top: 14px;
}
section,
tr {
  break-inside: avoid;
  page-break-inside: avoid;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 6px 8px;
  text-align: left;
  vertical-align: top;
}
th {
  background: #0b1e3d;
  color: #fff;
  font-size: 0.9em;
  font-weight: 500;
}
td {
  border-bottom: 1px solid #e2e8f0;
}
dl div {
  display: flex;
  gap: 16px;
  justify-content: space-between;
  padding: 2px 0;
}
dt {
  flex: none;
}
dd {
  font-weight: 500;
  text-align: right;
}
dt,
.muted {
  color: #5b6b82;
}
.logo {
  max-width: 110px;
  max-height: 64px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.heading {
  text-align: right;
}
.strong {
  font-size: 1.12em;
  font-weight: 700;
}
.multiline {
  white-space: pre-line;
}
.money,
.number {
  text-align: right;
}
td.money,
td.number,
td.date {
  white-space: nowrap;
}
.columns {
  display: flex;
  gap: 28px;
  align-items: flex-start;
}
.aside {
  flex: none;
  width: 38%;
}
.panel {
  padding: 10px 12px;
  border: 1px solid #e2e8f0;
  border-radius: 8px;
}
.stamp {
  display: inline-block;
  margin-top: 4px;
  padding: 1px 10px;
  border: 1.5px solid;
  border-radius: 6px;
  color: #b91c1c;
  font-weight: 700;
  text-transform: uppercase;
}
.stamp.paid {
  color: #047857;
}
.total {
  margin: 4px -8px;
  padding: 6px 8px;
  border-radius: 6px;
  background: #eff6ff;
  font-size: 1.2em;
}
.total dt,
.total dd {
  color: #0b1e3d;
  font-weight: 700;
}
dl.aside {
  padding: 0 8px;
}
.tax-summary {
  margin: 0 0 10px;
}
.dense th,
.dense td {
  padding: 5px 4px;
  font-size: 10px;
}
.section-row td {
  background: #f1f5f9;
  color: #334155;
  font-weight: 700;
}
.section-row {
  break-after: avoid;
}
.total-row td {
  font-weight: 700;
}
.payment {
  display: flex;
  gap: 12px;
  align-items: center;
}
.qr-code {
  width: 30mm;
  height: 30mm;
  image-rendering: pixelated;
}
.signature {
  margin-left: auto;
  text-align: right;
}
.signature .muted {
  margin-top: 52px;
  padding-top: 4px;
  border-top: 1px solid #94a3b8;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.figures .panel {
  flex: 1 0 18%;
}
.pay-button {
  display: none;
}
@media screen {
  body {
    background: #f1f5f9;
    font-size: 14px;
  }
  main {
    max-width: 210mm;
    margin: 0 auto;
    padding: 32px;
    background: #fff;
  }
  .pay-button {
    display: block;
    margin-top: 14px;
    padding: 14px;
    border-radius: 14px;
    background: #2563eb;
    color: #fff;
    font-size: 16px;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
  }
}
@media screen and (max-width: 600px) {
  main {
    padding: 16px;
  }
  header,
  .columns {
    flex-direction: column;
    gap: 14px;
    align-items: stretch;
  }
  .summary {
    flex-direction: column-reverse;
  }
  .logo {
    align-self: flex-start;
  }
  .heading {
    text-align: left;
  }
  .aside {
    width: 100%;
  }
  dl.aside {
    padding: 0;
  }
  .lines thead,
  .lines .index,
  .lines td:empty {
    display: none;
  }
  .lines tr {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12px;
    padding: 10px 0;
    border-top: 1px solid #e2e8f0;
  }
  .lines td {
    padding: 0;
    border: 0;
  }
  .lines .text {
    width: 100%;
    font-weight: 500;
  }
  .lines td[data-label] {
    color: #5b6b82;
  }
  .lines td[data-label]::before {
    content: attr(data-label) ' ';
  }
  .lines td:last-child {
    margin-left: auto;
    font-weight: 700;
  }
}
