export { ResearchScreen as default } from "@/catalog/research/ResearchScreen";
