/** Opens the browser's print dialog, which can save a PDF. */
export async function printInBrowser({ html }: { html: string }): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}
