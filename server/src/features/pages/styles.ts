export const PAGE_STYLES = `
* { box-sizing: border-box; margin: 0; }
body { padding: 20px 16px; background: #F3F4F6; color: #111827; font: 16px/1.45 system-ui, sans-serif; }
header, main { max-width: 420px; margin: 0 auto; }
header { display: flex; align-items: center; gap: 8px; padding: 0 4px 16px; color: #2563EB; font-size: 20px; font-weight: 700; }
main { display: grid; gap: 12px; padding: 24px 20px; border-radius: 16px; background: #FFFFFF; box-shadow: 0 1px 3px #11182714; overflow-wrap: anywhere; }
section, form { display: grid; gap: 10px; }
section { margin-top: 8px; padding-top: 16px; border-top: 1px solid #E5E7EB; }
h1 { font-size: 23px; line-height: 1.2; }
h2, label { font-size: 16px; font-weight: 600; }
p, ol { color: #4B5563; }
section p, section ol, form p { font-size: 15px; }
ol { padding-left: 22px; }
a { color: #2563EB; }
nav { display: flex; gap: 8px; }
nav .button { flex: 1; }
input, code { padding: 12px; border-radius: 10px; }
input { width: 100%; border: 1px solid #6B7280; font: inherit; }
code { background: #F3F4F6; font: 13px/1.4 ui-monospace, monospace; -webkit-user-select: all; user-select: all; }
.button { padding: 12px; border: 1px solid #2563EB; border-radius: 12px; background: #2563EB; color: #FFFFFF; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.button:active { opacity: 0.8; }
.secondary { border-color: #D1D5DB; background: #FFFFFF; color: #2563EB; }
.error { color: #B91C1C; }
@media (min-width: 600px) { body { padding-top: 12vh; } }
`;
