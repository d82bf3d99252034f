<resources>
    <color name="brand">#D01B57</color>
    <color name="background">#FAF7F2</color>
</resources>
