<resources>
  <color name="denk_action">#15803D</color>
  <color name="denk_background">#F7FAF8</color>
  <color name="denk_brand">#43B05C</color>
</resources>
