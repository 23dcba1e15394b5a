<resources>
    <color name="brand">#1560cf</color>
    <color name="accent">#1560cf</color>
    <color name="page">#f8f9fa</color>
</resources>
