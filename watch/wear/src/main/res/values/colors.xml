<resources>
  <color name="screen">#101014</color>
</resources>
