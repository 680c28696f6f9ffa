<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Returning to Najimi</title>
</html>
