<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        min-width: 0;
        overflow: hidden;
      }

      /* Japanese otherwise breaks in the middle of a word, and leaves one character on a line. */
      html:lang(ja) {
        word-break: auto-phrase;
      }
      /* A form focuses its first invalid field, whose label and error should come into view with it. */
      input,
      textarea {
        scroll-margin-block: 48px 112px;
      }
      /*
       * React Navigation takes a covered screen out of the layout, where its lists measure nothing and lose
       * their place. It leaves an inactive tab reachable by keyboard. Both should be laid out but unseen.
       */
      [aria-hidden='true'][style*='display: none'],
      [aria-hidden='true'][style*='z-index: -1'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Dog Walking Buddy needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
