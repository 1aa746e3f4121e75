<resources>
    <color name="brand">#08820e</color>
    <color name="accent">#06700b</color>
    <color name="page">#ffffff</color>
</resources>
