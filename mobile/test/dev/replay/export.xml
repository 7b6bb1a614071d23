<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [
<!-- HealthKit Export Version: 14 -->
<!ELEMENT HealthData (ExportDate,Me,(Record|Correlation|Workout)*)>
<!ATTLIST HealthData
  locale CDATA #REQUIRED
>
]>
<HealthData locale="en_US">
 <ExportDate value="2027-01-07 12:00:00 -0500"/>
 <Me HKCharacteristicTypeIdentifierDateOfBirth="1997-04-12" HKCharacteristicTypeIdentifierBiologicalSex="HKBiologicalSexNotSet"/>
 <Record type="HKQuantityTypeIdentifierBodyMass" sourceName="Scale" unit="lb" startDate="2027-01-05 07:10:00 -0500" endDate="2027-01-05 07:10:00 -0500" value="180"/>
 <Record type="HKQuantityTypeIdentifierBodyFatPercentage" sourceName="Scale" unit="%" startDate="2027-01-05 07:10:00 -0500" endDate="2027-01-05 07:10:00 -0500" value="0.18"/>
 <Record type="HKQuantityTypeIdentifierStepCount" sourceName="iPhone" unit="count" startDate="2027-01-05 09:00:00 -0500" endDate="2027-01-05 09:10:00 -0500" value="812"/>
 <Record type="HKQuantityTypeIdentifierHeartRate" sourceName="Montre d’été" device="&lt;&lt;HKDevice: 0x283a1c0f0&gt;, name:Apple Watch, manufacturer:Apple Inc., model:Watch&gt;" unit="count/min" startDate="2027-01-07 09:00:00 -0500" endDate="2027-01-07 09:00:00 -0500" value="150">
  <MetadataEntry key="HKMetadataKeyHeartRateMotionContext" value="2"/>
 </Record>
 <Record type="HKQuantityTypeIdentifierHeartRateVariabilitySDNN" sourceName="Montre d’été" unit="ms" startDate="2027-01-07 03:00:00 -0500" endDate="2027-01-07 03:01:00 -0500" value="48.5">
  <HeartRateVariabilityMetadataList>
   <InstantaneousBeatsPerMinute bpm="55" time="3:00:01.20 AM"/>
  </HeartRateVariabilityMetadataList>
 </Record>
 <Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="Sleep app" startDate="2027-01-04 09:00:00 -0500" endDate="2027-01-04 15:00:00 -0500" value="HKCategoryValueSleepAnalysisAsleep">
  <MetadataEntry key="HKTimeZone" value="Asia/Tokyo"/>
 </Record>
 <Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="Montre d’été" startDate="2027-01-06 23:00:00 -0500" endDate="2027-01-07 03:00:00 -0500" value="HKCategoryValueSleepAnalysisAsleepCore"/>
 <Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="Montre d’été" startDate="2027-01-07 03:00:00 -0500" endDate="2027-01-07 03:30:00 -0500" value="HKCategoryValueSleepAnalysisAwake"/>
 <Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="Montre d’été" startDate="2027-01-07 03:30:00 -0500" endDate="2027-01-07 07:00:00 -0500" value="HKCategoryValueSleepAnalysisAsleepREM"/>
 <Workout workoutActivityType="HKWorkoutActivityTypeRunning" sourceName="Montre d’été" startDate="2027-01-04 20:00:00 -0500" endDate="2027-01-04 20:30:00 -0500">
  <MetadataEntry key="HKTimeZone" value="Asia/Tokyo"/>
 </Workout>
</HealthData>
