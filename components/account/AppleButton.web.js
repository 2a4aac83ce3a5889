// A browser has no Apple sign-in.
export default function AppleButton() {
  return null;
}
