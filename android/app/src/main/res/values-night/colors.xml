<resources>
    <color name="page">#1E1E1E</color>
    <color name="primary">#569CD6</color>
</resources>
