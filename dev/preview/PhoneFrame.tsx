/** Loads this page again in a phone-sized iframe, so that the app sees a phone's window dimensions. */
export function PhoneFrame() {
  return (
    <main className="phone-stage">
      <iframe
        className="phone-frame"
        title="Rampa"
        src={window.location.href}
        allow="geolocation; camera; clipboard-write; fullscreen"
      />
    </main>
  );
}
