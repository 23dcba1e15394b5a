<resources>
    <color name="accent">#7db8ff</color>
    <color name="page">#121212</color>
</resources>
