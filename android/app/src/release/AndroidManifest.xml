<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Nothing is uploaded, whatever a library asks for. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
