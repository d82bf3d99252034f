<resources>
    <color name="background">#141117</color>
</resources>
