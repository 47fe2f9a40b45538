<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Virtual tour</title>
  <h1>Virtual tour</h1>
  <video src="walkthrough.mp4" width="100%" controls></video>
</html>
