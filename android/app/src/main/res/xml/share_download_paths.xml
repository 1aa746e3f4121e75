<!-- Replaces react-native-share's list. Another app gets only the file that is shared. -->
<paths>
    <files-path name="exports" path="earwitness/exports/" />
    <files-path name="audio" path="earwitness/audio/" />
    <cache-path name="clips" path="temporary/" />
</paths>
