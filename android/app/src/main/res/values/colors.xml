<resources>
    <color name="primary">#133E87</color>
</resources>
