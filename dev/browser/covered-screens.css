/*
 * On a phone, a covered screen keeps its layout. In a browser, the navigator gives it `display: none`, so a
 * FlashList in it measures each row as 0 high and mounts all of them.
 */
[inert][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
