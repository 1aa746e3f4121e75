<!-- Replaces react-native-share's list. Other apps never reach the database or a night's audio. -->
<paths>
    <files-path name="exports" path="earwitness/exports/" />
    <files-path name="audio" path="earwitness/audio/" />
    <cache-path name="clips" path="temporary/" />
</paths>
