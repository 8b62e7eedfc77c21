/** Icons and rings are smaller, in CSS pixels. */
const MIN_QR_CODE_WIDTH = 120;

/** Returns an image URL of the QR code on a phone's screen, or null if it shows none. */
export function captureQrCode(phoneWindow: Window): string | null {
  const qrCode = [...phoneWindow.document.querySelectorAll('svg')].findLast(
    (svg) => svg.getBoundingClientRect().width >= MIN_QR_CODE_WIDTH,
  );
  if (qrCode === undefined) {
    return null;
  }
  return `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(qrCode))}`;
}
