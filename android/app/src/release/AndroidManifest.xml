<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The app makes no network calls, whatever its libraries declare. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
