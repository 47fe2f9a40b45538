<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Signing in</title>
  <script>
    opener.postMessage(location.search, location.origin);
  </script>
</html>
