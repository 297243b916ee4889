export { OnboardingScreen as default } from "@finder/app";
