<!doctype html>
<!-- Where single sign-on returns to. The sheet reads this page's address and closes. -->
<html lang="en">
  <title>Signed in</title>
</html>
