<resources>
    <color name="accent">#62C268</color>
    <color name="page">#000000</color>
</resources>
