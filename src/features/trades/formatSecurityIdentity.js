export function formatSecurityIdentity({ name, code }) {
  return name === '' ? code : `${name} · ${code}`;
}
