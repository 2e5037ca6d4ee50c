/** Returns the part of an invite `url` that a person types into a browser: `HOST/join`. */
export function formatInviteAddress(url) {
  return url.replace(/^https?:\/\//, '').replace(/#.*/, '');
}
