<resources>
  <color name="denk_action">#86EFAC</color>
  <color name="denk_background">#0F172A</color>
</resources>
