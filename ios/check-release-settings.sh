# An Xcode build phase runs this. The app refuses any other server as it starts; this says so before it ships.
[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.." || exit 1
if ! grep -Eiqs "^(export +)?API_URL *= *[\"']?https://" "${ENVFILE:-.env}"; then
  echo "error: A release build needs an API_URL that starts https://. See docs/phone.md." >&2
  exit 1
fi
